/* The theme ships only the utility classes that it uses, so our pages have their own. */
:root {
  --panel-border: var(--color-base-200);
  --heading: var(--color-base-900);
  --surface: #fff;
  --success: #0b6b51;
  --info: #1a56a8;
  --danger: #b3261e;
  --warning: #8a5200;
  --warning-container: #fff1d4;
}
html.dark {
  /* The theme draws links in this shade, which is too dim on a dark surface. */
  --color-primary-500: var(--color-primary-400);
  --panel-border: var(--color-base-800);
  --heading: var(--color-base-100);
  --surface: var(--color-base-900);
  --success: #52d1a5;
  --info: #9cc3ff;
  --danger: #ffb4ab;
  --warning: #ffcb6b;
  --warning-container: #33270f;
}
.panel {
  margin-bottom: 16px;
  padding: 16px;
  border: 1px solid var(--panel-border);
  border-radius: 16px;
}
.panel h2 {
  margin-bottom: 12px;
  color: var(--heading);
  font-size: 15px;
  font-weight: 600;
}
.notice,
.has-work {
  border-color: transparent;
  background: var(--warning-container);
  color: var(--warning);
}
.notice a {
  text-decoration: underline;
}
.work-queues,
.evidence {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(220px, 1fr));
  column-gap: 16px;
}
.work-queue {
  padding: 20px;
  font-weight: 500;
}
.work-queue:hover {
  border-color: currentColor;
}
.work-queue strong {
  display: block;
  font-size: 34px;
  font-weight: 700;
  line-height: 44px;
}
.evidence {
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
}
.evidence img,
.evidence video {
  width: 100%;
  height: 200px;
  border-radius: 8px;
  background: var(--panel-border);
  object-fit: contain;
}
.evidence li {
  margin: 0 0 6px 16px;
  list-style: disc;
}
.narrow-form {
  max-width: 640px;
}
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
}
.toolbar h2 {
  margin: 0 auto 0 0;
}
.period-form {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  column-gap: 16px;
  padding-bottom: 0;
}
.period-form button {
  margin: 28px 0 16px;
}
.badge {
  padding: 3px 10px;
  border-radius: 999px;
  background: color-mix(in srgb, currentColor 12%, transparent);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.badge-success {
  color: var(--success);
}
.badge-info {
  color: var(--info);
}
.badge-warning {
  color: var(--warning);
}
.badge-danger {
  color: var(--danger);
}
.empty-list {
  padding: 64px 16px;
  border-radius: 0 0 var(--border-radius) var(--border-radius);
  background: var(--surface);
  text-align: center;
}
.login #page {
  background: color-mix(in srgb, var(--color-primary-600) 14%, var(--surface));
}
.login-card {
  padding: 32px;
  border: 1px solid var(--panel-border);
  border-radius: 24px;
  background: var(--surface);
}
.login-card > img {
  width: 56px;
  margin-bottom: 16px;
}
#result_list .nowrap:not(.field-station, .field-courier) {
  white-space: nowrap;
}
#result_list .field-scanned_text,
.notice {
  overflow-wrap: anywhere;
}
#changelist-actions > div {
  background: var(--color-primary-600);
}
@media (width < 1024px) {
  /* The theme's fixed cell height clips wrapped text. */
  #result_list :is(th, td) {
    height: auto;
    min-height: 45px;
  }
}
@media (width >= 1024px) {
  /* The theme's history page repeats the column heading in each cell. */
  [data-label]::before {
    display: none;
  }
}
.data-table {
  padding: 0;
  overflow-x: auto;
}
.data-table table {
  width: 100%;
}
.data-table th,
.data-table td {
  padding: 10px 16px;
  text-align: left;
}
.data-table td {
  border-top: 1px solid var(--panel-border);
}
