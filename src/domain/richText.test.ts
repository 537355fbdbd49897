import fc from 'fast-check';
import { noteDefinition } from './entities/note';
import { getHtmlPreview, sanitizeHtml } from './richText';

test.each([
  '<h2>Plan</h2><p><strong>Bold</strong> and <em>italic</em></p>',
  '<ol start="3"><li><p>Third</p></li></ol>',
  '<ul data-type="taskList"><li data-checked="true" data-type="taskItem"><p>Done</p></li></ul>',
  '<p><a href="https://example.com/?a=1&amp;b=2">Site</a></p>',
  '<p><a href="HTTPS://example.com">Site</a> <a href="tel:+14155550132">Call</a></p>',
  '<p>1 &lt; 2 &amp; &lt;script&gt;</p>',
])('sanitizeHtml keeps %s', (html) => {
  expect(sanitizeHtml(html)).toBe(html);
});

test.each([
  ['<p>A</p><script>run()</script>', '<p>A</p>'],
  ['<p onclick="run()" style="background: url(x)">A</p>', '<p>A</p>'],
  ['<img src="x" onerror="run()"><link rel="stylesheet" href="x">', ''],
  ['<style>@import "x";</style><iframe src="x"></iframe>', ''],
  ['<a href="javascript:run()">A</a>', '<a>A</a>'],
  ['<a href="solocrm://database/1">A</a>', '<a>A</a>'],
  [`<a href='tel:1" onclick="run()'>A</a>`, '<a href="tel:1&quot; onclick=&quot;run()">A</a>'],
  ['<table><tr><td>A</td><td>B</td></tr></table>', 'A B <br>'],
])('sanitizeHtml reduces %s to %s', (html, expectedHtml) => {
  expect(sanitizeHtml(html)).toBe(expectedHtml);
});

test('sanitizeHtml leaves no script, image or event handler in any mix of fragments', () => {
  const fragment = fc.constantFrom(
    ...['<', '>', '"', ' ', '<p', '<a href="tel:1"', '<script', '</script>', '<img', '<!--', '-->'],
    ' onclick=run',
  );

  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 12 }), (fragments) => {
      expect(sanitizeHtml(fragments.join(''))).not.toMatch(/<script|<img|<\w+ onclick/);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('the note schema sanitizes its content', () => {
  const note = noteDefinition.schema.parse({ contentHtml: '<p>A</p><script>run()</script>' });

  expect(note.contentHtml).toBe('<p>A</p>');
});

test('getHtmlPreview returns the first block that has text', () => {
  expect(getHtmlPreview('<p></p><h2>R&amp;D\nplan</h2><p>Text</p>')).toBe('R&D plan');
});
