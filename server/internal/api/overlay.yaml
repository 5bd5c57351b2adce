overlay: 1.0.0
info:
  title: Go types for the Laydown API
  version: 1.0.0
actions:
  - description: Defer decoding to the handler, so a malformed change rejects only itself.
    target: $.components.schemas.PushRequest.properties.changes
    update:
      x-go-type: json.RawMessage
