"""Fits the rankers of src/lib/ai/model/ranker.ts on held-out choices."""

import argparse
import json
from pathlib import Path

import torch
from torch import Tensor, nn

SEED = 0
HIDDEN_WIDTH = 16
EPOCH_COUNT = 16
BATCH_SIZE = 256
LEARNING_RATE = 0.01
# Divided by the example count: the fewer the examples, the closer a ranker stays to linear.
WEIGHT_DECAY = 1500
MIN_DEVIATION = 0.1
DECIMAL_COUNT = 5


class Ranker(nn.Module):
    def __init__(self, feature_count: int) -> None:
        super().__init__()
        self.linear = nn.Linear(feature_count, 1, bias=False)
        self.hidden = nn.Linear(feature_count, HIDDEN_WIDTH)
        self.output = nn.Linear(HIDDEN_WIDTH, 1, bias=False)

    def forward(self, features: Tensor) -> Tensor:
        logits: Tensor = self.linear(features) + self.output(self.hidden(features).tanh())
        return logits.squeeze(-1)


def read_examples(path: Path) -> tuple[list[str], Tensor, Tensor]:
    """Returns feature names, features and labels: 1 correct, 0 incorrect, -1 padding."""
    examples = [json.loads(line) for line in path.read_text().splitlines()]
    names = list(examples[0]["choices"][0])
    features = [
        torch.tensor([[float(choice[name]) for name in names] for choice in example["choices"]])
        for example in examples
    ]
    labels = [torch.tensor(example["labels"]).long() for example in examples]
    return (
        names,
        nn.utils.rnn.pad_sequence(features, batch_first=True),
        nn.utils.rnn.pad_sequence(labels, batch_first=True, padding_value=-1),
    )


def compute_loss(logits: Tensor, labels: Tensor) -> Tensor:
    """The negative log probability of any correct choice; minimizing it also calibrates."""
    total = logits.masked_fill(labels < 0, -torch.inf).logsumexp(dim=1)
    return (total - logits.masked_fill(labels < 1, -torch.inf).logsumexp(dim=1)).mean()


def fit_ranker(features: Tensor, labels: Tensor) -> Ranker:
    torch.manual_seed(SEED)
    deviations, means = torch.std_mean(features[labels >= 0], dim=0)
    # A constant feature gets no gradient; an infinite deviation zeroes its initial weights.
    deviations = torch.where(deviations > 0, deviations.clamp(min=MIN_DEVIATION), torch.inf)
    standardized = (features - means) / deviations
    ranker = Ranker(features.shape[-1])
    optimizer = torch.optim.AdamW(ranker.linear.parameters(), weight_decay=0.0)
    weight_decay = WEIGHT_DECAY / len(labels)
    for layer in (ranker.hidden, ranker.output):
        optimizer.add_param_group({"params": layer.parameters(), "weight_decay": weight_decay})
    for epoch in range(EPOCH_COUNT):
        for group in optimizer.param_groups:
            group["lr"] = LEARNING_RATE * (1 - epoch / EPOCH_COUNT)
        for batch in torch.randperm(len(labels)).split(BATCH_SIZE):
            optimizer.zero_grad()
            compute_loss(ranker(standardized[batch]), labels[batch]).backward()
            optimizer.step()
    # Folding the standardization into the weights lets the app pass raw features.
    ranker.linear.weight.data /= deviations
    ranker.hidden.weight.data /= deviations
    ranker.hidden.bias.data -= ranker.hidden.weight.data @ means
    return ranker


def round_weights(weights: Tensor) -> object:
    return weights.detach().double().round(decimals=DECIMAL_COUNT).squeeze(0).tolist()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("example_directory", type=Path)
    parser.add_argument("weights_path", type=Path)
    arguments = parser.parse_args()
    torch.set_num_threads(1)
    weights = {}
    for path in sorted(arguments.example_directory.glob("*.jsonl")):
        names, features, labels = read_examples(path)
        ranker = fit_ranker(features, labels)
        loss = compute_loss(ranker(features), labels)
        print(f"{path.stem}: {len(labels)} examples, loss {loss:.3f}")
        weights[path.stem] = {
            "featureNames": names,
            "linear": round_weights(ranker.linear.weight),
            "hidden": round_weights(ranker.hidden.weight),
            "hiddenBiases": round_weights(ranker.hidden.bias),
            "output": round_weights(ranker.output.weight),
        }
    arguments.weights_path.write_text(json.dumps(weights))


if __name__ == "__main__":
    main()
