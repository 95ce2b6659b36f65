/* The theme ships only the utility classes that it uses, so our pages have their own. */
:root {
  --panel-border: var(--color-base-200);
  --warning: #8a5200;
  --warning-container: #fff1d4;
}
.dark {
  --panel-border: var(--color-base-800);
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
