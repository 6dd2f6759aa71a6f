"""Look-up tables keyed by feature hash. The model file needs no vocabulary beside it."""

from collections.abc import Iterable

import torch
from torch import Tensor, nn
from torch.nn import functional

from dataset import Features

PROBE_DIVISORS = (1, 7, 61, 509)
INT8_LIMIT = 127


class Vocabulary(nn.Module):
    """An open-addressing hash table from feature to row. Row 0 stands for unknown features."""

    keys: Tensor
    divisors: Tensor

    def __init__(self, ranked_features: Features, row_count: int) -> None:
        super().__init__()
        self.row_count = row_count
        keys = [-1] * row_count
        for feature in ranked_features[: 2 * row_count].tolist():
            rows = (feature // divisor % (row_count - 1) + 1 for divisor in PROBE_DIVISORS)
            if free_row := next((row for row in rows if keys[row] < 0), 0):
                keys[free_row] = feature
        self.register_buffer("keys", torch.tensor(keys, dtype=torch.int32))
        self.register_buffer("divisors", torch.tensor(PROBE_DIVISORS, dtype=torch.int32))

    def forward(self, features: Tensor) -> Tensor:
        features = features.unsqueeze(-1)
        rows = features.div(self.divisors, rounding_mode="trunc").fmod(self.row_count - 1) + 1
        return (rows * (self.keys[rows] == features)).amax(dim=-1)


class SparseTable(nn.Module):
    """Weights with sparse gradients, which quantize() replaces with 8-bit integers."""

    integers: Tensor | None
    scale: Tensor

    def __init__(self, row_count: int, width: int, deviation: float) -> None:
        super().__init__()
        self.weight = nn.Parameter(torch.randn(row_count, width) * deviation)
        self.weight.data[0] = 0
        self.register_buffer("integers", None)

    def quantize(self) -> None:
        weight = self.weight.detach()
        # Clipping the rare outliers leaves finer steps for all other weights.
        limit = weight.abs().flatten().kthvalue(int(weight.numel() * 0.99999)).values
        self.register_buffer("scale", limit / INT8_LIMIT)
        self.integers = (weight / self.scale).round().clamp(-INT8_LIMIT, INT8_LIMIT).to(torch.int8)

    def forward(self, rows: Tensor) -> Tensor:
        if self.integers is None:
            return functional.embedding(rows, self.weight, padding_idx=0, sparse=True)
        return functional.embedding(rows, self.integers).float() * self.scale


class Embedding(nn.Module):
    def __init__(self, ranked_features: Features, row_count: int, width: int) -> None:
        super().__init__()
        self.vocabulary = Vocabulary(ranked_features, row_count)
        self.table = SparseTable(row_count, width, deviation=0.02)

    def forward(self, features: Tensor) -> Tensor:
        vectors: Tensor = self.table(self.vocabulary(features))
        return vectors

    def pool(self, features: Tensor, sizes: list[int], dropout_rate: float = 0.0) -> list[Tensor]:
        """Sums each section's known vectors and divides by the root of their count."""
        rows = self.vocabulary(features)
        if self.training and dropout_rate > 0:
            rows = rows * (torch.rand(rows.shape) >= dropout_rate)
        sections = zip(
            self.table(rows).split(sizes, dim=1),
            (rows > 0).float().split(sizes, dim=1),
            strict=True,
        )
        return [
            vectors.sum(dim=1) / is_known.sum(dim=1, keepdim=True).clamp(min=1).sqrt()
            for vectors, is_known in sections
        ]


class CrossTable(nn.Module):
    """One weight for each pair of a candidate and a context feature: a hashed linear model."""

    def __init__(self, row_count: int) -> None:
        super().__init__()
        self.row_count = row_count
        self.table = SparseTable(row_count, 1, deviation=0.0)

    def forward(self, identities: Tensor, features: Tensor) -> Tensor:
        rows = (identities.unsqueeze(-1) + features).fmod(self.row_count) * (features != 0)
        weights: Tensor = self.table(rows).squeeze(-1)
        return weights


class RowAdagrad:
    """Adagrad with one accumulator per row; several times faster than torch's sparse update."""

    def __init__(self, tables: Iterable[SparseTable], rate: float, initial_sum: float) -> None:
        self.rate = rate
        self.squared_sums = {
            table.weight: torch.full((len(table.weight),), initial_sum) for table in tables
        }

    @torch.no_grad()
    def apply_gradients(self, rate_factor: float) -> None:
        for weight, squared_sums in self.squared_sums.items():
            if weight.grad is not None:
                rows, gradients = weight.grad._indices()[0], weight.grad._values()
                squared_sums.index_add_(0, rows, gradients.norm(dim=1).square() / weight.shape[1])
                rates = self.rate * rate_factor * squared_sums.index_select(0, rows).rsqrt()
                weight.index_add_(0, rows, gradients.mul_(-rates.unsqueeze(1)))
                weight.grad = None
