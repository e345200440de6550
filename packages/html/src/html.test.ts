import { expect, test } from 'vitest';
import { html } from './html';

test('escapes text in element content', () => {
  expect(html`<b>${'<i>&'}</b>`.markup).toBe('<b>&lt;i&gt;&amp;</b>');
});

test('escapes quotes in an attribute', () => {
  expect(html`<b title="${`"'`}"></b>`.markup).toBe('<b title="&quot;&#39;"></b>');
});

test('escapes a nested template once', () => {
  expect(html`${[html`<b>${'&'}</b>`, '&']}`.markup).toBe('<b>&amp;</b>&amp;');
});

test('renders zero, but not false, null or undefined', () => {
  expect(html`${[0, false, null, undefined]}`.markup).toBe('0');
});
