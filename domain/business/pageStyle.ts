import type { PageTheme } from './page';

export const THEME_COLOURS: Record<PageTheme, { deep: string; bright: string; soft: string }> = {
  sea: { deep: '#06285c', bright: '#1558b0', soft: '#f3f6fb' },
  palm: { deep: '#0b3d2a', bright: '#16714a', soft: '#f2f8f3' },
  guava: { deep: '#701233', bright: '#b8304f', soft: '#fdf4f4' },
  tobacco: { deep: '#3d2210', bright: '#8f4a16', soft: '#fbf6ee' },
};

export function pageStyle(theme: PageTheme): string {
  const { deep, bright, soft } = THEME_COLOURS[theme];
  return `
:root{color-scheme:light dark;--page:${soft};--card:#fff;--text:#111827;--muted:#5b6474;--rule:#e2e5eb}
@media(prefers-color-scheme:dark){:root{--page:#0d131d;--card:#171f2c;--text:#edf0f5;--muted:#9ca7b8;--rule:#2a3444}}
*{box-sizing:border-box;margin:0}
body{background:var(--page);color:var(--text);font:1.0625rem/1.55 system-ui,sans-serif;overflow-wrap:anywhere}
header{background:${deep} linear-gradient(160deg,${deep},${bright});color:#fff;padding-top:3rem;text-align:center}
header svg{display:block;width:100%;height:3.5rem;margin:1.5rem 0 -1px;fill:var(--page)}
.logo{display:grid;place-items:center;width:7rem;height:7rem;margin:0 auto 1.25rem;border:4px solid #fff;border-radius:1.75rem;background:#fff;color:${deep};font:700 2.5rem Georgia,serif;object-fit:contain;box-shadow:0 8px 24px #0004}
h1{max-width:44rem;margin:auto;padding:0 1rem;font:700 clamp(1.875rem,8vw,3rem)/1.15 Georgia,serif}
main{display:grid;gap:1rem;max-width:56rem;margin:auto;padding:1rem}
nav{display:flex;flex-wrap:wrap;justify-content:center;gap:.75rem}
nav a{display:flex;flex:1 1 9.5rem;align-items:center;justify-content:center;gap:.5rem;max-width:22rem;min-height:3.25rem;border-radius:.875rem;background:${bright};color:#fff;font-weight:600;text-decoration:none}
nav a+a{background:#13703f}
nav svg{width:1.375rem;fill:#fff}
nav p{flex-basis:100%;color:var(--muted);text-align:center}
article{display:flex;flex-wrap:wrap;gap:1rem}
section{flex:1 1 22rem;padding:1.25rem;border:1px solid var(--rule);border-radius:1.125rem;background:var(--card)}
h2{margin-bottom:.5rem;font:700 1.25rem Georgia,serif}
section p{white-space:pre-line}
dl div{padding:.625rem 0;font-size:1rem}
dl div+div{border-top:1px solid var(--rule)}
dt{font-weight:600}
dd{color:var(--muted);white-space:pre-line}
@media(min-width:26rem){dl div{display:flex;justify-content:space-between;gap:1rem}dd{flex:none;text-align:right}}
footer{padding:1rem 1rem 2.5rem;color:var(--muted);font-size:.875rem;text-align:center}`;
}
