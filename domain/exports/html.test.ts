import { html } from './html';

describe('html', () => {
  it('escapes a string in text and in an attribute', () => {
    const text = '"<b>&';
    expect(html`<p title="${text}">${text}</p>`.markup).toBe(
      '<p title="&quot;&lt;b&gt;&amp;">&quot;&lt;b&gt;&amp;</p>',
    );
  });

  it('escapes the strings of an array and keeps its nested markup', () => {
    expect(html`<p>${['<', html`<br />`]}</p>`.markup).toBe('<p>&lt;<br /></p>');
  });

  it('omits false, null and undefined, and keeps 0', () => {
    expect(html`<p>${[false, null, undefined, 0]}</p>`.markup).toBe('<p>0</p>');
  });
});
