.value-ink,
.value-text {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.value-text {
  display: grid;
  align-content: center;
  container-type: size;
}
