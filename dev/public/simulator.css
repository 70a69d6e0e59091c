.simulator {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #cbd5de;
  color: #1f2c34;
  font:
    14px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
}

.simulator iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 36px);
  border: 8px solid #10161c;
  border-radius: 46px;
  background: white;
}

.simulator aside {
  width: 310px;
  max-height: 100vh;
  overflow-y: auto;
}

.simulator h1 {
  margin: 12px 0 0;
  font-size: 20px;
}

.simulator h2 {
  margin: 16px 0 6px;
  font-size: 13px;
}

.simulator p {
  margin: 4px 0;
}

.simulator [role='alert'] {
  color: #991b1b;
}

.simulator section {
  display: grid;
  gap: 1px;
  overflow: hidden;
  border-radius: 12px;
}

.simulator section > * {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 40px;
  padding: 0 14px;
  border: 0;
  background: white;
  font: inherit;
  cursor: pointer;
}

.simulator button {
  color: #0d3150;
  font-weight: 600;
}

.simulator button:hover {
  background: #e7f5fc;
}

.simulator :is(select, small) {
  border: 0;
  background: none;
  color: #566772;
  font: inherit;
  font-weight: 400;
  text-align: right;
}
