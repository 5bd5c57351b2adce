overlay: 1.0.0
info:
  title: Go bindings for the Laydown API
  version: 1.0.0
actions:
  - description: The handler decodes this body itself, so a malformed change rejects only itself.
    target: $.paths['/sync'].post.requestBody
    remove: true
