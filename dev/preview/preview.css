/* A phone draws neither scroll bars nor the browser's outline inside a focused field. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}
