export function flattenWidgetTree(tree) {
  return [tree, ...(tree.children ?? []).flatMap(flattenWidgetTree)];
}

export function getHeadlineLinks(tree) {
  return flattenWidgetTree(tree)
    .filter(({ props }) => props.clickAction === 'OPEN_URI')
    .map(({ props }) => props.clickActionData.uri);
}
