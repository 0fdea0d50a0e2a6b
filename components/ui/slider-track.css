.slider-track {
  --ink: rgb(var(--color-primary));
  appearance: none;
  width: 100%;
  height: 44px;
  margin: 0;
  cursor: pointer;
  background: linear-gradient(to right, var(--ink) var(--filled), rgb(var(--color-border)) var(--filled))
    center / 100% 4px no-repeat;
}

.slider-track::-webkit-slider-thumb {
  appearance: none;
  width: 26px;
  height: 26px;
  border: 3px solid rgb(var(--color-background));
  border-radius: 50%;
  background: var(--ink);
}

.slider-track::-moz-range-thumb {
  width: 20px;
  height: 20px;
  border: 3px solid rgb(var(--color-background));
  border-radius: 50%;
  background: var(--ink);
}
