/** Wraps `report` so that it ignores a value whose JSON equals that of the previous one. */
export function skipRepeats<Value>(report: (value: Value) => void): (value: Value) => void {
  let previousJson: string | undefined;
  return (value) => {
    const json = JSON.stringify(value);
    if (json === previousJson) return;
    previousJson = json;
    report(value);
  };
}
