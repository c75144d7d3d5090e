.our-app,
.our-app iframe {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
}

.our-app {
  display: grid;
  place-items: center;
  background: var(--ground);
}

/* The delay exceeds a start from Metro's cache. The app's first screen covers the notice. */
.bundling-notice {
  position: absolute;
  top: calc(50% + 80px);
  width: 220px;
  color: var(--inkSoft);
  text-align: center;
  animation: appear 0.3s 5s backwards;
}

.app-icon {
  flex: none;
  border-radius: 29%;
}

.dark {
  color: #fff;
  background: #141118;
}

.app-title {
  padding: 14px 20px;
  font-size: 20px;
}

.landscape {
  background:
    radial-gradient(70% 44% at 20% 104%, #58b572 98%, transparent),
    radial-gradient(70% 54% at 88% 106%, #86cf8b 98%, transparent),
    radial-gradient(circle at 80% 24%, #ffe07d 9%, transparent 9.5%), #8fd0f2;
}

.window.bubbles {
  background: linear-gradient(#0f7fa6, #123f7a);
}

.bubble {
  position: absolute;
  aspect-ratio: 1;
  border: 2px solid #fff9;
  border-radius: 50%;
  background:
    radial-gradient(circle at 30% 28%, #fff 7%, transparent 9%),
    radial-gradient(#fff1 45%, #ffc9f266 70%);
  animation: bob 2.5s ease-in-out infinite alternate;
}

@keyframes bob {
  to {
    translate: 6px -26px;
  }
}

.viewfinder {
  flex: 1;
  animation: appear 0.3s;
}

.shutter {
  flex: none;
  align-self: center;
  width: 72px;
  height: 72px;
  margin: 20px;
  border: 10px double #141118;
  border-radius: 50%;
  background: #fff;
}

.messages {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  min-height: 0;
  padding: 16px;
  background: #e2efe4;
}

.messages p {
  align-self: start;
  padding: 10px 14px;
  border-radius: 4px 18px 18px;
  background: #fff;
}

.messages img {
  align-self: end;
  height: 160px;
  min-height: 0;
}

.sticker-tray {
  max-height: 36%;
  padding: 16px;
  overflow-y: auto;
  text-align: center;
}

.sticker-tray img {
  width: 72px;
  height: 72px;
}

.settings-page {
  display: grid;
  gap: 14px;
  padding: 0 20px 20px;
  overflow-y: auto;
  font-size: 17px;
}

.settings-page .up {
  width: 48px;
  height: 48px;
  text-align: left;
}

.settings-page h2 {
  font-size: 32px;
  font-weight: 400;
  line-height: 1.15;
}

.settings-page p {
  display: flex;
  align-items: center;
  gap: 14px;
  margin: 10px 0;
}

.settings-page .switch {
  padding: 20px;
  border-radius: 26px;
  background: #e6def3;
}
