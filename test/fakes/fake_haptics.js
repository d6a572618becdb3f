export function createFakeHaptics() {
  const events = [];
  return {
    events,
    triggerImpact: () => events.push('impact'),
    triggerSelection: () => events.push('selection'),
    triggerSuccess: () => events.push('success'),
  };
}
