import { formatCount } from './formatting';
import { html, type Html } from './html';

type Bar = {
  label: Html | string;
  count: number;
  /** Shown after the count. */
  detail?: string;
  /** The name of a color variable in the stylesheet, or a family id. */
  color?: string;
};

export function renderSection(title: string, cards: readonly Html[]): Html {
  return html`<section>
    <h2>${title}</h2>
    <div class="cards">${cards}</div>
  </section>`;
}

export function renderCard(
  title: string,
  caption: string,
  body: Html,
  width: 'auto' | 'full' = 'auto',
): Html {
  return html`<article class="card width-${width}">
    <h3>${title}</h3>
    <p class="caption">${caption}</p>
    ${body}
  </article>`;
}

export function renderEmptyState(message: string): Html {
  return html`<p class="empty">${message}</p>`;
}

export function renderBarList(bars: readonly Bar[], emptyMessage: string): Html {
  const maxCount = Math.max(0, ...bars.map(({ count }) => count));
  if (maxCount === 0) return renderEmptyState(emptyMessage);

  const items = bars.map(({ label, count, detail, color = 'action' }) => {
    const barStyle = `width: ${((100 * count) / maxCount).toFixed(1)}%; background: var(--${color})`;
    return html`<li>
      <span>${label}</span>
      <span class="value"
        ><b>${formatCount(count)}</b> ${detail ? html`<small>${detail}</small>` : ''}</span
      >
      <span class="track"><span style="${barStyle}"></span></span>
    </li>`;
  });
  return html`<ol class="bars">
    ${items}
  </ol>`;
}
