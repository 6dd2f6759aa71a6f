"""Trains the context network on the example files and exports it as ONNX."""

import argparse
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from torch import Tensor

from dataset import ChoiceTask, Indexes, rank_features, read_layout, read_rows
from network import ContextNetwork
from objectives import (
    WORD_BLOCK_SIZE,
    ChoiceBatch,
    compute_reading_loss,
    compute_sense_loss,
    compute_word_loss,
)
from tables import RowAdagrad, SparseTable

SEED = 0
MIXER_RATE = 2e-3
REPORT_INTERVAL = 2000


@dataclass(frozen=True)
class Batch:
    progress: float
    objective: str
    row_indexes: Indexes


def split_batches(objective: str, indexes: Indexes, size: int, start: float) -> Iterator[Batch]:
    """Spreads full batches evenly from the fraction `start` of training to its end."""
    batches = indexes[: len(indexes) // size * size].reshape(-1, size)
    for progress, batch in zip(np.linspace(start, 1, len(batches)), batches, strict=True):
        yield Batch(progress, objective, batch)


class Trainer:
    def __init__(self, directory: Path) -> None:
        torch.manual_seed(SEED)
        self.layout = read_layout(directory)
        self.words = read_rows(directory / "words.bin", self.layout)
        self.readings = ChoiceTask(
            read_rows(directory / "readings.bin", self.layout), self.layout, 2
        )
        self.senses = ChoiceTask(read_rows(directory / "senses.bin", self.layout), self.layout, 1)
        self.network = network = self.create_network()
        embeddings = (network.characters, network.contexts, network.candidates)
        self.table_optimizers = [
            RowAdagrad([embedding.table for embedding in embeddings], rate=0.07, initial_sum=0.01),
            RowAdagrad([network.reading_crosses.table], rate=0.07, initial_sum=0.3),
            RowAdagrad([network.sense_crosses.table], rate=0.15, initial_sum=0.3),
        ]
        self.mixer_optimizer = torch.optim.Adam(network.mixer.parameters(), MIXER_RATE, fused=True)

    def create_network(self) -> ContextNetwork:
        layout, tasks = self.layout, (self.senses, self.readings)
        samples = [self.words[::8], self.readings.rows[::3], self.senses.rows]
        sense_identities = self.senses.answers[:, 0]
        candidates = [rows[:, layout.candidate] for rows in (self.words[::2], self.readings.rows)]
        ranked_features = {
            "characters": rank_features([rows[:, layout.characters] for rows in samples], 5),
            "contexts": rank_features([rows[:, layout.embedded] for rows in samples], 5),
            "candidates": np.concatenate([sense_identities, rank_features(candidates, 4)]),
            "attested": np.concatenate([task.answers[task.is_attested, 0] for task in tasks]),
        }
        return ContextNetwork(layout, ranked_features)

    def schedule_batches(self) -> list[Batch]:
        """Words come first, so that the scarcer labels meet an encoder that already reads."""
        generator = np.random.default_rng(SEED)
        word_indexes = generator.permutation(len(self.words))
        reading_indexes, sense_indexes = (
            np.concatenate([task.sample_epoch(generator) for _ in range(epoch_count)])
            for task, epoch_count in ((self.readings, 2), (self.senses, 4))
        )
        batches = [
            *split_batches("word", word_indexes, 2 * WORD_BLOCK_SIZE, start=0.0),
            *split_batches("reading", reading_indexes, 512, start=0.7),
            *split_batches("sense", sense_indexes, 256, start=0.85),
        ]
        return sorted(batches, key=lambda batch: batch.progress)

    def compute_loss(self, batch: Batch) -> Tensor:
        network, indexes = self.network, batch.row_indexes
        if batch.objective == "word":
            return compute_word_loss(network, self.words[indexes])
        if batch.objective == "reading":
            return compute_reading_loss(network, ChoiceBatch(network, self.readings, indexes))
        return compute_sense_loss(network, ChoiceBatch(network, self.senses, indexes))

    def train_batches(self, batches: list[Batch]) -> None:
        losses: dict[str, list[float]] = {}
        for step, batch in enumerate(batches, start=1):
            loss = self.compute_loss(batch)
            loss.backward()
            rate_factor = min(1.0, 0.1 + 4 * (1 - batch.progress))
            self.mixer_optimizer.param_groups[0]["lr"] = MIXER_RATE * rate_factor
            self.mixer_optimizer.step()
            self.mixer_optimizer.zero_grad()
            for optimizer in self.table_optimizers:
                optimizer.apply_gradients(rate_factor)
            losses.setdefault(batch.objective, []).append(loss.item() / len(batch.row_indexes))
            if step % REPORT_INTERVAL == 0:
                means = {name: round(float(np.mean(values)), 3) for name, values in losses.items()}
                print(f"step {step} of {len(batches)}: mean losses {means}", flush=True)
                losses.clear()

    def export_model(self, path: Path) -> None:
        self.network.eval()
        for module in self.network.modules():
            if isinstance(module, SparseTable):
                module.quantize()
        rows = torch.tensor(self.words[:2])
        context_indexes = torch.arange(2, dtype=torch.int32)
        torch.onnx.export(
            self.network,
            (rows[:, self.layout.context], rows[:, self.layout.candidate], context_indexes),
            path,
            dynamo=False,
            opset_version=17,
            input_names=["contexts", "candidates", "context_indexes"],
            output_names=["context_vectors", "candidate_vectors", "scores"],
            dynamic_axes={
                "contexts": {0: "context_count"},
                "context_vectors": {0: "context_count"},
                "candidates": {0: "candidate_count"},
                "candidate_vectors": {0: "candidate_count"},
                "context_indexes": {0: "candidate_count"},
                "scores": {0: "candidate_count"},
            },
        )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("example_directory", type=Path)
    parser.add_argument("model_path", type=Path)
    arguments = parser.parse_args()
    # One thread fixes the order of floating-point sums, which makes a run repeatable.
    torch.set_num_threads(1)
    trainer = Trainer(arguments.example_directory)
    trainer.train_batches(trainer.schedule_batches())
    trainer.export_model(arguments.model_path)


if __name__ == "__main__":
    main()
