import { expect, test } from 'vitest';
import { renderDocument } from './documentLayout';
import { html } from './html';

test('interpolated text is escaped', () => {
  const text = `<b>"Ma" & Son's`;
  expect(String(html`<p>${text}</p>`)).toBe('<p>&lt;b&gt;&quot;Ma&quot; &amp; Son&#39;s</p>');
});

test('nested markup is not escaped twice', () => {
  const items = [html`<i>${'<'}</i>`, '>'];
  expect(String(html`<p>${items}</p>`)).toBe('<p><i>&lt;</i>&gt;</p>');
});

test('absent values render nothing, and zero renders', () => {
  expect(String(html`${null}${undefined}${false}${0}`)).toBe('0');
});

test('the layout escapes the title', () => {
  const content = { fileName: 'a.pdf', title: '</title><script>', body: html`` };
  const page = renderDocument(content, { language: 'en', fonts: { regular: '', semiBold: '' } });
  expect(page).toContain('<title>&lt;/title&gt;&lt;script&gt;</title>');
  expect(page).not.toContain('<script>');
});
