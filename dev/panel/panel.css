.panel {
  position: absolute;
  inset: 0 auto 0 calc(100% + 20px);
  width: 280px;
  box-sizing: border-box;
  padding: 0 16px 16px;
  overflow: auto;
  overflow-wrap: anywhere;
  background: light-dark(#fff, #1e293b);
}

body:has(.panel) {
  margin-right: 300px;
}

.panel h2 {
  margin: 18px 0 8px;
  font-size: 12px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.panel label {
  display: block;
  padding: 3px 0;
}

.panel button,
.panel select {
  margin: 0 6px 6px 0;
  padding: 5px 8px;
  font: inherit;
}

.panel ul {
  margin: 0;
  padding: 0;
  max-height: 220px;
  overflow: auto;
  list-style: none;
  font-size: 12px;
}

.panel li {
  padding: 4px 0;
  border-top: 1px solid #8884;
}

.system-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 48px 16px;
  overflow: auto;
  background: #0f172a;
  color: #fff;
  text-align: center;
}

.system-screen button {
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #334155;
  color: inherit;
  font: inherit;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.system-screen b {
  display: block;
}

.handover {
  position: absolute;
  inset: 8px 8px auto;
  margin: 0;
  padding: 12px 16px;
  border-radius: 16px;
  background: #0f172a;
  color: #fff;
  overflow-wrap: anywhere;
  pointer-events: none;
  animation: leave 0s 4s forwards;
}

@keyframes leave {
  to {
    visibility: hidden;
  }
}
