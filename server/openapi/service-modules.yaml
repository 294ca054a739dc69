components:
  schemas:
    ServiceModule:
      type: string
      enum: [safety, hazmat]
      description: >-
        The module whose permissions an action, audit, checklist, visit or contract follows. It cannot be changed, and is
        `safety` where it may be omitted.
