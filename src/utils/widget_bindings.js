export const FREE_WIDGET_COUNT = 2;

/**
 * Returns the widgets that work without Premium: those in `activeBindingIds`,
 * then the oldest. `widgetIds` is in creation order.
 */
export function getActiveWidgetIds(widgetIds, activeBindingIds) {
  const selectedIds = widgetIds.filter(id => activeBindingIds.includes(id));
  const otherIds = widgetIds.filter(id => !activeBindingIds.includes(id));
  return [...selectedIds, ...otherIds].slice(0, FREE_WIDGET_COUNT);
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
