@font-face {
  font-family: Roboto-Regular;
  src: url(/fonts/Roboto-Regular.ttf);
}
@font-face {
  font-family: Roboto-Medium;
  src: url(/fonts/Roboto-Medium.ttf);
}
@font-face {
  font-family: Roboto-Bold;
  src: url(/fonts/Roboto-Bold.ttf);
}
@font-face {
  font-family: Roboto-Black;
  src: url(/fonts/Roboto-Black.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(/fonts/MaterialDesignIcons.ttf);
}

body {
  display: flex;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #dce4e1;
  color: #13211c;
  font:
    14px/20px Roboto-Regular,
    sans-serif;
}

/* The transform makes this the containing block of toasts, which are position: fixed. */
#phone {
  display: flex;
  flex: 1;
  overflow: clip;
  min-width: 0;
  background: #0a4f3d;
  transform: translate(0);
}
#phone * {
  scrollbar-width: none;
}
#phone input {
  outline: none;
}

.panel {
  position: fixed;
  inset: 0 0 0 40px;
  z-index: 1;
  display: none;
  overflow-y: auto;
  padding: 12px;
  background: #f3f6f5;
  box-shadow: 0 0 0 40px rgb(0 0 0 / 50%);
}
.panel.is-open {
  display: block;
}
.panel section {
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff;
}
.panel h2 {
  margin: 0 0 8px;
  color: #586862;
  font: 12px Roboto-Bold;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.panel p,
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin: 6px 0;
}
.panel article {
  padding: 8px 0;
  border-top: 1px solid #dce4e1;
  overflow-wrap: anywhere;
}
.panel small {
  display: block;
  color: #586862;
}
.panel code {
  user-select: all;
}
.panel a {
  color: #0b6b51;
}
.panel button {
  margin: 3px 6px 3px 0;
  padding: 6px 12px;
  border: 0;
  border-radius: 10px;
  background: #e1f1ea;
  color: #0b6b51;
  font: 13px Roboto-Bold;
  cursor: pointer;
}
.panel [role='alert'] {
  color: #b3261e;
}

.panel-tab {
  position: fixed;
  top: 45%;
  right: 0;
  z-index: 2;
  width: 14px;
  padding: 8px 0;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: #586862;
  color: #fff;
  font: 9px Roboto-Bold;
  writing-mode: vertical-rl;
}

.sms-notification {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 3;
  padding: 10px 16px;
  border-radius: 20px;
  background: #fff;
  box-shadow: 0 6px 24px rgb(0 0 0 / 30%);
  overflow-wrap: anywhere;
  pointer-events: none;
  animation: hide 0.3s 6s forwards;
}
.sms-notification small {
  display: block;
  color: #586862;
}

@keyframes hide {
  to {
    opacity: 0;
    visibility: hidden;
  }
}

@media (min-width: 840px) {
  body {
    align-items: center;
    justify-content: center;
    gap: 32px;
  }
  #phone {
    flex: none;
    width: 360px;
    height: min(800px, 100dvh - 40px);
    border: 8px solid #13211c;
    border-radius: 36px;
  }
  .panel {
    position: static;
    display: block;
    width: 380px;
    height: min(816px, 100dvh - 24px);
    padding: 0;
    background: none;
    box-shadow: none;
  }
  .panel-tab,
  .sms-notification {
    display: none;
  }
}
