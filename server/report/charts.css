.bars {
  display: grid;
  gap: 12px;
}
.bars li {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 5px 12px;
  align-items: baseline;
}
.value {
  font-variant-numeric: tabular-nums;
}
.bars small {
  display: inline-block;
  min-width: 38px;
  text-align: right;
}
.track {
  display: flex;
  grid-column: 1 / -1;
  height: 7px;
  overflow: hidden;
  border-radius: 4px;
  background: var(--border);
}
.funnel {
  display: grid;
  flex: 1;
}
.funnel .track {
  height: 24px;
}
.chip {
  display: inline-block;
  padding: 1px 10px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--field);
  font-size: 13px;
}
.origin {
  border-color: var(--action);
  background: none;
  color: var(--action);
}

.chart {
  padding: 8px 0 24px 44px;
}
.chart svg {
  overflow: visible;
}
.chart line {
  stroke: var(--border);
}
.chart text {
  fill: var(--textMuted);
  font-size: 12px;
}
.day:hover {
  opacity: 0.75;
}
.returning {
  background: var(--action);
  fill: var(--action);
}
.new {
  background: var(--rule);
  fill: var(--rule);
}
.legend {
  text-align: right;
}
.legend i {
  display: inline-block;
  width: 10px;
  height: 10px;
  margin: 0 6px 0 14px;
  border-radius: 50%;
}

.rings {
  display: flex;
  gap: 16px;
}
.ring {
  flex: 1;
  text-align: center;
}
.ring svg {
  max-width: 132px;
}
.ring circle {
  fill: none;
  stroke: var(--border);
  stroke-width: 9;
}
.ring .arc {
  rotate: -90deg;
  transform-origin: center;
  stroke: var(--action);
}
.ring text {
  fill: var(--text);
  font-size: 24px;
}
.ring small {
  display: block;
}

.notes {
  columns: 300px;
  gap: 24px;
}
.notes li {
  margin-bottom: 16px;
  padding-left: 14px;
  border-left: 2px solid var(--rule);
  break-inside: avoid;
}
.notes blockquote {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

@media (max-width: 560px) {
  .dates text:nth-child(even) {
    display: none;
  }
  .ring b {
    font-size: 12px;
  }
}
