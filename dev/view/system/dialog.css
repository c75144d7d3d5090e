.dialog-layer {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  background: #0008;
  animation: appear 0.2s;
}

.dialog {
  max-height: 94%;
  padding: var(--system-bars);
  padding-top: 0;
  border-radius: 28px 28px 0 0;
  overflow-y: auto;
  background: #f7f3fb;
  animation: rise 0.25s ease-out;
}

@keyframes rise {
  from {
    translate: 0 40%;
  }
}

.dialog > div {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  max-width: 460px;
  margin: auto;
  padding: 20px 20px 8px;
}

.dialog h2 {
  font-size: 20px;
}

.dialog :is(small, p) {
  color: #57505f;
}

.dialog input {
  position: absolute;
  width: 1px;
  opacity: 0;
}

.dialog label:has(:focus-visible) {
  outline: 3px solid var(--ink);
}

.thumbnails img {
  width: 25%;
}

img.shared {
  justify-self: center;
  max-width: 100%;
  max-height: 56cqh;
  border-radius: 12px;
}

pre.shared {
  max-height: 40cqh;
  padding: 14px;
  border-radius: 12px;
  overflow-y: auto;
  font-size: 13px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  background: #fff;
  user-select: text;
}

.file-name {
  overflow-wrap: anywhere;
  text-align: center;
}
