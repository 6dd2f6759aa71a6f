export function computeDotProduct(left: ArrayLike<number>, right: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) {
    sum += left[index] * right[index];
  }
  return sum;
}

/** Returns 0 if either vector is all zeros. */
export function computeCosine(left: Float32Array, right: Float32Array): number {
  const squaredNorms = computeDotProduct(left, left) * computeDotProduct(right, right);
  return squaredNorms > 0 ? computeDotProduct(left, right) / Math.sqrt(squaredNorms) : 0;
}
