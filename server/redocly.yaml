extends: [recommended-strict]
telemetry: off
rules:
  info-license: off
  info-license-strict: off
  # Every operation declares its errors through the `default` response.
  operation-4xx-response: off
  # Enumerations such as RecordTypeName are read by the type generator alone.
  no-unused-components: off
