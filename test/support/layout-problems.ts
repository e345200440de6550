import type { Page } from '@playwright/test';

/** Describes each control of the top layer that is clipped, overlaps another, or is under 44 pixels. */
export function findLayoutProblems(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE = 1;
    const layer = document.querySelector('[aria-modal=true]') ?? document.body;
    const selector = 'button, input, [role=button], [role=radio], [role=switch], [role=tab], [role=slider]';
    // A map pans its pins under its edge and its controls.
    const controls = [...layer.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility() &&
        !element.closest('[aria-hidden=true], [inert], [data-testid=map-marker]'),
    );
    const getName = (element) => element.ariaLabel ?? element.textContent;

    const intersect = (first, second) => ({
      left: Math.max(first.left, second.left),
      right: Math.min(first.right, second.right),
      top: Math.max(first.top, second.top),
      bottom: Math.min(first.bottom, second.bottom),
    });

    /** Returns the visible part of `element`, and whether any part cannot be scrolled into view. */
    function measureVisibility(element) {
      let rectangle = element.getBoundingClientRect();
      let isClipped = false;
      let scrollsX = false;
      let scrollsY = false;
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        if (overflowX === 'visible' && overflowY === 'visible') continue;
        const frame = parent.getBoundingClientRect();
        isClipped ||= overflowY === 'auto' && frame.height < 44;
        scrollsX ||= overflowX === 'auto';
        scrollsY ||= overflowY === 'auto';
        isClipped ||=
          !scrollsX && Math.max(frame.left - rectangle.left, rectangle.right - frame.right) > TOLERANCE;
        isClipped ||=
          !scrollsY && Math.max(frame.top - rectangle.top, rectangle.bottom - frame.bottom) > TOLERANCE;
        rectangle = intersect(rectangle, frame);
      }
      return { element, rectangle, isClipped };
    }

    const measurements = controls.map(measureVisibility);
    return measurements.flatMap(({ element, rectangle, isClipped }, index) => {
      const problems = [];
      const overflow = Math.max(
        element.scrollWidth - element.clientWidth,
        element.scrollHeight - element.clientHeight,
      );
      if (isClipped) problems.push('is clipped');
      if (element.tagName !== 'INPUT' && overflow > 2 * TOLERANCE) problems.push('has content outside it');
      if (Math.min(element.offsetWidth, element.offsetHeight) < 44) problems.push('is under 44 pixels');
      for (const other of measurements.slice(index + 1)) {
        const { left, right, top, bottom } = intersect(rectangle, other.rectangle);
        if (Math.min(right - left, bottom - top) > TOLERANCE)
          problems.push(`overlaps "${getName(other.element)}"`);
      }
      return problems.map((problem) => `"${getName(element)}" ${problem}`);
    });
  });
}
