// `compute` takes one argument and never returns undefined.
export function memoize(compute) {
  const results = new Map();
  return (argument) => {
    let result = results.get(argument);
    if (result === undefined) {
      result = compute(argument);
      results.set(argument, result);
    }
    return result;
  };
}
