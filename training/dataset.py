"""Reads the example files that examples/main.ts writes."""

import json
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

Features = NDArray[np.int32]
Indexes = NDArray[np.int64]

MAX_CHOICE_COUNT = 24


@dataclass(frozen=True)
class Layout:
    """The columns of each section of an example row."""

    characters: slice
    patterns: slice
    bigrams: slice
    topics: slice
    surfaces: slice
    candidate: slice

    @property
    def context(self) -> slice:
        return slice(0, self.candidate.start)

    @property
    def embedded(self) -> slice:
        """The sections that share one embedding table. The word itself is not among them."""
        return slice(self.patterns.start, self.topics.stop)


def read_layout(directory: Path) -> Layout:
    counts = json.loads((directory / "layout.json").read_text())
    sections = ["character", "pattern", "bigram", "topic", "surface", "candidate"]
    ends = np.cumsum([counts[f"{section}Count"] for section in sections]).tolist()
    return Layout(*(slice(start, end) for start, end in zip([0, *ends], ends, strict=False)))


def read_rows(path: Path, layout: Layout) -> Features:
    """Maps a file whose rows end with a group hash and an is_running_text flag."""
    return np.memmap(path, dtype=np.int32, mode="r").reshape(-1, layout.candidate.stop + 2)


class ChoiceTask:
    """Examples whose answer is one of those attested in its group, or else "unattested"."""

    def __init__(self, rows: Features, layout: Layout, min_answer_count: int) -> None:
        self.rows = rows
        _, first_rows, self.answer_of_row, self.answer_counts = np.unique(
            rows[:, layout.candidate.start],
            return_index=True,
            return_inverse=True,
            return_counts=True,
        )
        self.answers: Features = rows[first_rows, layout.candidate]
        self.is_attested = self.answer_counts >= min_answer_count
        _, self.group_of_row, group_counts = np.unique(
            rows[:, -2], return_inverse=True, return_counts=True
        )
        self.group_answers = self._list_group_answers(self.group_of_row[first_rows])
        # A group with one dominant answer teaches little, so few of its examples are drawn.
        minority_counts = group_counts - self.answer_counts[self.group_answers[:, 0]]
        self.keep_probabilities = (20 + 10 * minority_counts) / group_counts

    def _list_group_answers(self, group_of_answer: Indexes) -> Indexes:
        """Returns each group's attested answers, most frequent first, padded with -1."""
        order = np.lexsort((-self.answer_counts, group_of_answer))
        groups = group_of_answer[order]
        ranks = np.arange(len(order)) - np.searchsorted(groups, groups)
        is_listed = self.is_attested[order] & (ranks < MAX_CHOICE_COUNT)
        group_answers = np.full((groups[-1] + 1, MAX_CHOICE_COUNT), -1)
        group_answers[groups[is_listed], ranks[is_listed]] = order[is_listed]
        return group_answers

    def sample_epoch(self, generator: np.random.Generator) -> Indexes:
        is_kept = generator.random(len(self.rows)) < self.keep_probabilities[self.group_of_row]
        has_choices = self.group_answers[self.group_of_row, 0] >= 0
        return generator.permutation(np.flatnonzero(is_kept & has_choices))

    def list_choices(self, row_indexes: Indexes) -> tuple[Indexes, Indexes]:
        """Returns answer indexes and the correct column; MAX_CHOICE_COUNT means unattested."""
        choices = self.group_answers[self.group_of_row[row_indexes]]
        answers = self.answer_of_row[row_indexes]
        is_displaced = self.is_attested[answers] & (choices != answers[:, None]).all(axis=1)
        choices[is_displaced, -1] = answers[is_displaced]
        is_correct = choices == answers[:, None]
        return choices, np.where(
            is_correct.any(axis=1), is_correct.argmax(axis=1), MAX_CHOICE_COUNT
        )


def rank_features(samples: list[Features], min_count: int) -> Features:
    """Returns the distinct non-zero features in samples, most frequent first."""
    features, counts = np.unique(
        np.concatenate([sample.ravel() for sample in samples]), return_counts=True
    )
    is_kept = (features != 0) & (counts >= min_count)
    ranked_features: Features = features[is_kept][np.argsort(-counts[is_kept], kind="stable")]
    return ranked_features
