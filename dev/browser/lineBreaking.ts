/** react-native-web ignores AppText's `textBreakStrategy` and `lineBreakStrategyIOS`; these rules stand in for them. */
export function applyLineBreakStrategies(): void {
  const style = document.createElement('style');
  style.textContent = `
    body { text-wrap-style: pretty; }
    [style*='text-align: center'] { text-wrap-style: balance; }`;
  document.head.append(style);
}
