/** Runs in the browser. Lists the visible texts that are truncated or cross the screen's edge. */
export function listClippedTexts(): string[] {
  const textElements = [...document.querySelectorAll<HTMLElement>('#root div[dir], #root h1[dir]')];
  return textElements
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter((element) => {
      const isTruncated =
        getComputedStyle(element).overflow !== 'visible' &&
        (element.scrollWidth > element.clientWidth + 1 ||
          element.scrollHeight > element.clientHeight + 4);
      const { left, right } = element.getBoundingClientRect();
      let scrollContainer = element.parentElement;
      while (scrollContainer && getComputedStyle(scrollContainer).overflowX !== 'auto') {
        scrollContainer = scrollContainer.parentElement;
      }
      return isTruncated || (!scrollContainer && left < innerWidth && right > innerWidth + 1);
    })
    .map((element) => element.innerText);
}
