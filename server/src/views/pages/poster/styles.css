/* Sizes are shares of the poster's width, so the screen shows what the printer prints. */
main > .column {
  container-type: inline-size;
}
.poster {
  display: flex;
  flex-direction: column;
  align-items: center;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 3cqw;
  background: #fff;
  text-align: center;
  print-color-adjust: exact;
}
.poster-cover {
  width: 100%;
  height: 34cqw;
  object-fit: cover;
}
.poster h1 {
  margin: 4cqw 5cqw 0;
  font-size: 7cqw;
}
.poster-area {
  margin-inline: 5cqw;
  color: var(--secondary);
  font-size: 3.6cqw;
  -webkit-line-clamp: 1;
}
.poster-code svg {
  display: block;
  width: 46cqw;
}
.poster h2 {
  margin: 0;
  font-size: 4.8cqw;
}
.poster-link {
  margin-bottom: 4cqw;
  color: var(--accent-text);
  font-size: 3.4cqw;
  font-weight: 700;
}
.poster-brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 2cqw;
  width: 100%;
  padding: 2.5cqw;
  background: linear-gradient(135deg, var(--navy), var(--forest));
  color: #fff;
  font-size: 3.2cqw;
  font-weight: 700;
}
.poster-brand img {
  width: 5.5cqw;
}
@page {
  margin: 12mm;
}
.action-bar .button {
  flex-basis: auto;
}
@media print {
  body {
    min-height: 0;
    background: none;
  }
  main > .column {
    max-width: 180mm;
    padding: 0;
  }
  .site-header,
  .site-footer,
  .action-bar,
  noscript {
    display: none;
  }
}
