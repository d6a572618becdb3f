export const FREE_WIDGET_COUNT = 2;

/**
 * The widgets that work without Premium are those in `activeBindingIds`, then
 * the oldest. `widgetIds` is in creation order; a `widgetId` that it lacks
 * counts as the newest.
 */
export function isFreeWidget(widgetIds, activeBindingIds, widgetId) {
  const allIds = [...new Set([...widgetIds, widgetId])];
  const selectedIds = allIds.filter(id => activeBindingIds.includes(id));
  const otherIds = allIds.filter(id => !activeBindingIds.includes(id));
  return [...selectedIds, ...otherIds].indexOf(widgetId) < FREE_WIDGET_COUNT;
}

/**
 * Returns `activeBindingIds` with `widgetId` first, in place of the active
 * widget that was selected longest ago.
 */
export function selectActiveWidget(widgetIds, activeBindingIds, widgetId) {
  const rankedIds = new Set([widgetId, ...activeBindingIds, ...widgetIds]);
  return [...rankedIds]
    .filter(id => widgetIds.includes(id))
    .slice(0, FREE_WIDGET_COUNT);
}
