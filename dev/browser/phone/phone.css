html,
body,
#app {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif;
}

#app {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

/* Held back, since the wait for the lock is normally over at once. */
.elsewhere {
  margin: auto;
  padding: 32px;
  line-height: 1.5;
  text-align: center;
  animation: stay-hidden 1s step-end;
}

@keyframes stay-hidden {
  from {
    visibility: hidden;
  }
}

.camera,
.camera > video,
.camera > .scene {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.camera {
  display: grid;
  place-items: center;
  overflow: hidden;
  background: #000;
}

.held-up {
  position: relative;
  width: 160px;
  margin: 0;
  padding: 20px 22px 64px;
  border: 7px solid #0b0b0c;
  border-radius: 30px;
  background: #f4ede2;
  color: #2b1d14;
  font-size: 20px;
  font-weight: 700;
  line-height: 44px;
  text-align: center;
  rotate: -3deg;
  animation: raise 0.3s ease-out;
}

@keyframes raise {
  from {
    translate: 40px 70vh;
    rotate: 10deg;
  }
}

@media (prefers-reduced-motion: reduce) {
  .held-up {
    animation: none;
  }
}
