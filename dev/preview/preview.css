/* A phone draws neither scroll bars nor the browser's outline inside a focused field. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* The screenshots raise the root's text scale. Map markers keep their size, as on a phone. */
:root,
.leaflet-marker-pane {
  --font-scale: 1;
}
