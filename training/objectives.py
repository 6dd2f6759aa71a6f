"""The three training objectives. Each loss is a sum over its batch."""

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from dataset import MAX_CHOICE_COUNT, ChoiceTask, Features, Indexes
from network import ContextNetwork

WORD_BLOCK_SIZE = 256
GLOSSES_ONLY_RATE = 0.25
IDENTITY_ONLY_RATE = 0.4


def compute_word_loss(network: ContextNetwork, rows: Features) -> Tensor:
    """Matches each context with its word among the other words of its block.

    Negatives drawn by frequency make the score a pointwise mutual information, so that it
    measures fit and not how common a word is.
    """
    batch = torch.from_numpy(rows)
    candidates = batch[:, network.layout.candidate].clone()
    # The app also scores glosses without a word (a sense) and a word without glosses (a synonym).
    draws = torch.rand(len(batch))
    candidates[(draws < GLOSSES_ONLY_RATE) & (candidates[:, 1] != 0), 0] = 0
    candidates[draws > 1 - IDENTITY_ONLY_RATE, 1:] = 0
    context_blocks, word_blocks = (
        vectors.unflatten(0, (-1, WORD_BLOCK_SIZE))
        for vectors in (network.encode_contexts(batch), network.encode_candidates(candidates))
    )
    scores = context_blocks @ word_blocks.transpose(1, 2)
    targets = torch.arange(len(batch)) % WORD_BLOCK_SIZE
    return functional.cross_entropy(scores.flatten(0, 1), targets, reduction="sum")


class ChoiceBatch:
    """One item for each pair of an example and an answer that competes for it."""

    def __init__(self, network: ContextNetwork, task: ChoiceTask, row_indexes: Indexes) -> None:
        rows = torch.from_numpy(task.rows[row_indexes])
        choices, targets = task.list_choices(row_indexes)
        self.targets = torch.from_numpy(targets)
        self.examples, self.columns = map(torch.from_numpy, np.nonzero(choices >= 0))
        candidates = torch.from_numpy(task.answers[choices[choices >= 0]])
        self.identities = candidates[:, 0]
        self.contexts = rows[self.examples, network.layout.context]
        self.is_running_text = rows[self.examples, -1:].long()
        context_vectors = network.encode_contexts(rows).index_select(0, self.examples)
        # Readings and senses have at most two features; the padding would only cost time.
        self.fits = (context_vectors * network.encode_candidates(candidates[:, :2])).sum(dim=1)

    def arrange_scores(self, scores: Tensor) -> Tensor:
        """Returns a row for each example; the last column, an unattested answer, scores 0."""
        matrix = torch.full((len(self.targets), MAX_CHOICE_COUNT + 1), -torch.inf)
        matrix[:, -1] = 0
        return matrix.index_put((self.examples, self.columns), scores)

    def compute_loss(self, scores: Tensor) -> Tensor:
        return functional.cross_entropy(self.arrange_scores(scores), self.targets, reduction="sum")


def compute_reading_loss(network: ContextNetwork, batch: ChoiceBatch) -> Tensor:
    crosses = network.score_reading_crosses(batch.contexts, batch.identities)
    return batch.compute_loss(batch.fits + crosses.gather(1, batch.is_running_text).squeeze(1))


def compute_sense_loss(network: ContextNetwork, batch: ChoiceBatch) -> Tensor:
    """Labels are few, so the two scores learn apart and the ranker averages out their errors."""
    crosses = network.score_sense_crosses(batch.contexts, batch.identities).squeeze(1)
    return batch.compute_loss(batch.fits) + batch.compute_loss(crosses)
