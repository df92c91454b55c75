import { Html } from './html';

export const style = new Html(`<style>
:root { color-scheme: light dark; --page: #f9fafb; --card: #fff; --line: #e5e7eb; --text: #1f2937;
  --soft: #4b5563; --accent: #2563eb; --tint: #eff6ff; --good: #166534; --good-tint: #dcfce7; }
@media (prefers-color-scheme: dark) {
  :root { --page: #111827; --card: #1f2937; --line: #374151; --text: #f9fafb; --soft: #d1d5db;
    --accent: #93c5fd; --tint: #1e3a5f; --good: #bbf7d0; --good-tint: #14532d; }
}
* { box-sizing: border-box; margin: 0; }
body { display: flex; flex-direction: column; min-height: 100dvh; color: var(--text);
  background: linear-gradient(var(--tint), var(--page) 16rem) no-repeat var(--page);
  font: 1rem/1.6 system-ui, "PingFang SC", "Microsoft YaHei", sans-serif; overflow-wrap: anywhere; }
header, main, footer > a { width: 100%; max-width: 42rem; margin-inline: auto; }
header { padding: .25rem 1rem; }
header a { display: inline-block; padding: .6rem 0; color: var(--accent); font-weight: 700; text-decoration: none; }
main { flex: 1; padding: 0 1rem 1.5rem; }
section { margin-bottom: .5rem; padding: 1rem; border: 1px solid var(--line); border-radius: 1rem; background: var(--card); }
h1 { font-size: 1.5rem; line-height: 1.3; }
h2 { font-size: 1.0625rem; line-height: 1.4; }
.salary { display: flex; flex-wrap: wrap; align-items: baseline; column-gap: .5rem;
  margin: .375rem 0 .75rem; color: var(--soft); font-size: .875rem; }
.salary strong { color: var(--accent); font-size: 1.5rem; white-space: nowrap; }
.chips { display: flex; flex-wrap: wrap; gap: .375rem; margin-bottom: .75rem; padding: 0; list-style: none; }
.chips li, .badge { padding: .125rem .625rem; border-radius: 1rem; background: var(--tint); font-size: .875rem; }
.badge { margin-right: .375rem; color: var(--good); background: var(--good-tint); font-size: .75rem; font-weight: 600; }
.institution { display: flex; gap: .75rem; align-items: center; }
.initial { display: grid; flex: none; place-items: center; width: 3rem; height: 3rem; border-radius: .75rem;
  color: var(--accent); background: var(--tint); font-size: 1.25rem; font-weight: 700; }
.text { margin-top: .375rem; white-space: pre-line; }
.note { color: var(--soft); font-size: .875rem; }
.promise { margin-top: 1rem; text-align: center; }
.closed { background: var(--line); font-weight: 700; text-align: center; }
footer { position: sticky; bottom: 0; padding: .75rem 1rem max(.75rem, env(safe-area-inset-bottom));
  border-top: 1px solid var(--line); background: var(--card); }
footer > a { display: block; max-width: 40rem; padding: .75rem; border-radius: .75rem; color: #fff;
  background: #2563eb; font-weight: 600; text-align: center; text-decoration: none; }
footer > a:hover, footer > a:active { background: #1d4ed8; }
</style>`);
