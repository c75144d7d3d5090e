.window.calling {
  background: linear-gradient(#27406e, #3b5f94);
}

.window.emergency {
  background: linear-gradient(#6e1f2c, #97303f);
}

.living-room {
  display: flex;
  flex: 1;
  align-items: end;
  justify-content: center;
  min-height: 0;
  margin: 0 12px;
  border-radius: 28px;
  overflow: clip;
  background: repeating-linear-gradient(90deg, #f7d9b5 0 28px, #f3cfa5 28px 56px);
}

.living-room:empty {
  background: #26212e;
}

.grandma {
  width: 100%;
  max-height: 100%;
}

.waving {
  transform-origin: 152px 200px;
  animation: wave 0.7s ease-in-out infinite alternate;
}

@keyframes wave {
  to {
    rotate: -14deg;
  }
}

.portrait {
  width: 180px;
  height: 180px;
  border-radius: 50%;
  overflow: clip;
  background: #f7d9b5;
}

.ringing {
  animation: ring 1.2s ease-out infinite;
}

@keyframes ring {
  from {
    box-shadow: 0 0 0 0 #fff8;
  }

  to {
    box-shadow: 0 0 0 36px #fff0;
  }
}

.call-buttons {
  display: flex;
  gap: 72px;
}

.call-button {
  display: grid;
  align-self: center;
  justify-items: center;
  gap: 6px;
  margin: 14px 0 6px;
}

.call-button svg {
  box-sizing: content-box;
  padding: 18px;
  border-radius: 50%;
  background: #1f9d5b;
}

.call-button.ends svg {
  rotate: 135deg;
  background: #e0433a;
}
