"""The context encoder and the scores that it gives to readings, senses and words."""

import torch
from torch import Tensor, nn

from dataset import Features, Layout
from tables import CrossTable, Embedding, Vocabulary

VECTOR_WIDTH = 64
CHARACTER_WIDTH = 32
HIDDEN_WIDTH = 256
DROPOUT_RATE = 0.1

# Constant context features: crossed with a candidate, each one is a bias.
BIAS_FEATURE = 1
SPARSE_RUBY_FEATURE = 2
RUNNING_TEXT_FEATURE = 3


def prepend_features(constants: list[int], features: Tensor) -> Tensor:
    columns = torch.tensor([constants], dtype=torch.int32).expand(features.shape[0], -1)
    return torch.cat([columns, features], dim=1)


class ContextNetwork(nn.Module):
    def __init__(self, layout: Layout, ranked_features: dict[str, Features]) -> None:
        super().__init__()
        self.layout = layout
        self.characters = Embedding(ranked_features["characters"], 4_001, CHARACTER_WIDTH)
        self.contexts = Embedding(ranked_features["contexts"], 120_011, VECTOR_WIDTH)
        self.candidates = Embedding(ranked_features["candidates"], 100_003, VECTOR_WIDTH)
        self.attested = Vocabulary(ranked_features["attested"], 250_007)
        self.reading_crosses = CrossTable(5_000_011)
        self.sense_crosses = CrossTable(2_000_003)
        input_width = layout.characters.stop * CHARACTER_WIDTH + 3 * VECTOR_WIDTH
        self.mixer = nn.Sequential(
            nn.Linear(input_width, HIDDEN_WIDTH), nn.ReLU(), nn.Linear(HIDDEN_WIDTH, VECTOR_WIDTH)
        )

    def encode_contexts(self, contexts: Tensor) -> Tensor:
        characters = self.characters(contexts[:, self.layout.characters]).flatten(1)
        sections = (self.layout.patterns, self.layout.bigrams, self.layout.topics)
        patterns, bigrams, topics = self.contexts.pool(
            contexts[:, self.layout.embedded],
            [section.stop - section.start for section in sections],
            DROPOUT_RATE,
        )
        mixed: Tensor = self.mixer(torch.cat([characters, patterns, bigrams, topics], dim=1))
        return mixed + patterns + topics

    def encode_candidates(self, candidates: Tensor) -> Tensor:
        """Averages the identity's vector and the shared features' vector, if each is known."""
        identity, shared = self.candidates.pool(candidates, [1, int(candidates.shape[1]) - 1])
        has_identity, has_shared = (
            (vectors.detach().abs().sum(dim=1, keepdim=True) > 0).float()
            for vectors in (identity, shared)
        )
        return (identity + shared) / (has_identity + has_shared).clamp(min=1)

    def score_reading_crosses(self, contexts: Tensor, identities: Tensor) -> Tensor:
        """Returns two columns: for sparsely annotated works, and for running text."""
        biases = [SPARSE_RUBY_FEATURE, RUNNING_TEXT_FEATURE, BIAS_FEATURE]
        features = prepend_features(biases, contexts[:, self.layout.patterns])
        weights: Tensor = self.reading_crosses(identities, features)
        return weights[:, :2] + weights[:, 2:].sum(dim=1, keepdim=True)

    def score_sense_crosses(self, contexts: Tensor, identities: Tensor) -> Tensor:
        features = prepend_features([BIAS_FEATURE], contexts[:, self.layout.patterns.start :])
        weights: Tensor = self.sense_crosses(identities, features)
        return weights.sum(dim=1, keepdim=True)

    def forward(
        self, contexts: Tensor, candidates: Tensor, context_indexes: Tensor
    ) -> tuple[Tensor, Tensor, Tensor]:
        """The exported graph. scoreCandidates.ts names the columns of the scores."""
        context_vectors = self.encode_contexts(contexts)
        candidate_vectors = self.encode_candidates(candidates)
        identities = candidates[:, 0]
        scores = [
            (context_vectors[context_indexes] * candidate_vectors).sum(dim=1, keepdim=True),
            self.score_reading_crosses(contexts[context_indexes], identities),
            self.score_sense_crosses(contexts[context_indexes], identities),
            (self.attested(identities) > 0).float().unsqueeze(1),
        ]
        return context_vectors, candidate_vectors, torch.cat(scores, dim=1)
