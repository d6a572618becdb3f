export function installTouchBehavior() {}
