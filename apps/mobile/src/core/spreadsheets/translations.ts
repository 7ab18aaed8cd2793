const en = {
  chooseSpreadsheet: 'Choose an Excel or CSV file',
  chooseFile: 'Choose file',
  chooseAnotherFile: 'Choose another file',
  previewHint: 'Preview of {{fileName}}. Nothing has been saved yet.',
  import: 'Import',
  imported: 'The file has been imported',
  errors: {
    SPREADSHEET_UNREADABLE: 'The file could not be read. Save it as .xlsx or CSV UTF-8.',
    SPREADSHEET_TOO_MANY_ROWS: 'The file has more than {{maxRowCount}} rows. Split it up.',
    SPREADSHEET_CONTENT_TOO_LARGE: 'The workbook is too large. Keep only the sheet to import.',
    SPREADSHEET_EMPTY: 'The file has no rows to import.',
    SPREADSHEET_SHEET_AMBIGUOUS:
      'Several sheets have the same columns. Keep only the sheet to import.',
    COLUMN_MISSING: 'The column {{column}} is missing.',
    COLUMN_DUPLICATED: 'Row {{rowNumber}}: the column {{column}} appears twice.',
    ROW_QUOTES_INVALID: 'Row {{rowNumber}}: a quotation mark is not closed.',
    ROW_TOO_LONG: 'Row {{rowNumber}} has more cells than the header.',
    ROW_CONFLICT: 'Rows {{otherRowNumber}} and {{rowNumber}} give different values for {{key}}.',
    CELL_NUMBER_AMBIGUOUS:
      'Row {{rowNumber}}: “{{value}}” can mean two numbers. Write it as 1234,50.',
    CELL_PRICE_INVALID:
      'Row {{rowNumber}}: the price “{{value}}” must be 0, or from 3 to 1 000 000 kr.',
    CELL_REQUIRED: 'Row {{rowNumber}}: {{column}} is empty.',
    CELL_INVALID: 'Row {{rowNumber}}: “{{value}}” is not valid as {{column}}.',
    CELL_DATE_INVALID: 'Row {{rowNumber}}: “{{value}}” is not a date. Write it as 2027-01-31.',
    CELL_DATE_AMBIGUOUS:
      'Row {{rowNumber}}: “{{value}}” can mean several dates. Write it as 2027-01-31.',
  },
};

const sv: typeof en = {
  chooseSpreadsheet: 'Välj en CSV- eller Excelfil',
  chooseFile: 'Välj fil',
  chooseAnotherFile: 'Välj en annan fil',
  previewHint: 'Förhandsvisning av {{fileName}}. Inget har sparats än.',
  import: 'Importera',
  imported: 'Filen är importerad',
  errors: {
    SPREADSHEET_UNREADABLE: 'Filen gick inte att läsa. Spara den som .xlsx eller CSV UTF-8.',
    SPREADSHEET_TOO_MANY_ROWS: 'Filen har fler än {{maxRowCount}} rader. Dela upp den.',
    SPREADSHEET_CONTENT_TOO_LARGE:
      'Arbetsboken är för stor. Behåll bara bladet som ska importeras.',
    SPREADSHEET_EMPTY: 'Filen har inga rader att importera.',
    SPREADSHEET_SHEET_AMBIGUOUS:
      'Flera blad har samma kolumner. Behåll bara bladet som ska importeras.',
    COLUMN_MISSING: 'Kolumnen {{column}} saknas.',
    COLUMN_DUPLICATED: 'Rad {{rowNumber}}: kolumnen {{column}} finns två gånger.',
    ROW_QUOTES_INVALID: 'Rad {{rowNumber}}: ett citattecken saknar avslutning.',
    ROW_TOO_LONG: 'Rad {{rowNumber}} har fler celler än rubrikraden.',
    ROW_CONFLICT: 'Rad {{otherRowNumber}} och {{rowNumber}} har olika värden för {{key}}.',
    CELL_NUMBER_AMBIGUOUS:
      'Rad {{rowNumber}}: ”{{value}}” kan betyda två olika tal. Skriv det som 1234,50.',
    CELL_PRICE_INVALID:
      'Rad {{rowNumber}}: priset ”{{value}}” måste vara 0 eller mellan 3 och 1 000 000 kr.',
    CELL_REQUIRED: 'Rad {{rowNumber}}: {{column}} saknas.',
    CELL_INVALID: 'Rad {{rowNumber}}: ”{{value}}” fungerar inte som {{column}}.',
    CELL_DATE_INVALID: 'Rad {{rowNumber}}: ”{{value}}” är inget datum. Skriv det som 2027-01-31.',
    CELL_DATE_AMBIGUOUS:
      'Rad {{rowNumber}}: ”{{value}}” kan betyda flera datum. Skriv det som 2027-01-31.',
  },
};

export const spreadsheetsTranslations = { en, sv };
