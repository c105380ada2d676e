// Jest draws nothing, so it takes this in place of the style sheet.
