export function appendToGroup<Value>(groups: Map<string, Value[]>, key: string, value: Value) {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

export function removeFromGroup<Value>(groups: Map<string, Value[]>, key: string, value: Value) {
  const remainingValues = groups.get(key)?.filter((other) => other !== value) ?? [];
  if (remainingValues.length > 0) groups.set(key, remainingValues);
  else groups.delete(key);
}
