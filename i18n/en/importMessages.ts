export const importMessages = {
  errors: {
    emptyFile: 'This file is empty. Export or save it again, then choose the new copy.',
    noRows:
      'This file has column names but no beers under them. Check that you saved the right sheet.',
    rowsQuoted:
      'Each row of this file is squeezed into one cell. In your spreadsheet, split it with Text to Columns and save it again, or choose the original export.',
    noBeerColumn:
      'No column in this file names the beer. Found: {{headers}}. Start the file with a row of column names, with “Beer” above the beer names, and save it again.',
    brokenQuotes:
      'Row {{rowNumber}} has a stray quotation mark (") that would run cells or rows together. Remove it and save the file again.',
    invalidJson:
      'This JSON file is cut short or has something extra in it, such as a comment or a stray comma. Export it again and choose the new copy.',
    workbook:
      'This is a spreadsheet workbook or a zip file. Save the sheet as “CSV UTF-8”, or unzip the file, and choose the CSV.',
    binaryFile: 'This isn’t a text file. Choose a CSV or JSON file, such as an Untappd export.',
    notUtf8:
      'Line {{lineNumber}} has characters that can’t be read, usually because the file isn’t saved as UTF-8. Check that line, then save the file as “CSV UTF-8”.',
    backupFile: 'This is a Hopstamp backup. Open it with Restore in Settings.',
    fileTooLarge:
      'This file is over {{limit}} MB. Split it into smaller files and import each one.',
    tooManyRows:
      'This file has more than {{limit, number}} rows, which is the most a journal holds. Remove some rows and try again.',
    tooManyColumns:
      'This file has more than {{limit}} different columns. Choose a file with one row for each beer.',
  },
  skipReasons: {
    missingBeerName: 'There’s no beer name in this row.',
    repeatedHeader: 'This row repeats the column names.',
    totalRow: 'This row is a total, not a beer.',
    extraCells:
      'This row has more cells than there are columns. Put quotation marks around text that has a comma or semicolon in it.',
    cellTooLong: 'The text that starts “{{value}}” is too long to keep. Shorten it.',
    unreadableDate:
      '“{{value}}” isn’t a full date. Write the day, month and year, like 31 Mar 2024.',
    impossibleDate: 'There’s no such date as “{{value}}”. Check the day, month and year.',
    futureDate: '“{{value}}” is in the future. Check the date.',
    missingDate: '“{{value}}” has no date, and you chose to leave those out.',
    unreadableRating: '“{{value}}” isn’t a rating. Write a number, or leave the cell empty.',
    ratingAboveScale:
      'The rating “{{value}}” is above the top of the scale. Change the scale or the rating.',
    duplicateId:
      '“{{value}}” has the same ID as an earlier row. If it’s another tasting, clear its ID.',
    journalFull: 'There’s no room for “{{value}}”. Delete some tastings and import the file again.',
  },
  questions: {
    dateOrder: {
      prompt: 'Which comes first in dates like {{example}}?',
      dayFirst: 'Day',
      monthFirst: 'Month',
      yearFirst: 'Year',
    },
    nameLayout: {
      prompt: 'What’s in a name like “{{example}}”?',
      breweryFirst: 'Brewery, then beer',
      beerFirst: 'Beer, then brewery',
      beerOnly: 'Just the beer',
    },
    ratingScale: {
      prompt: 'Some ratings, like {{example}}, are higher than the rest. What are they out of?',
      choice: 'Out of {{scale}}',
    },
    fallbackDate: {
      prompt_one: 'One beer has no date. Which date should it get?',
      prompt_other: '{{count, number}} beers have no date. Which date should they get?',
      skip: 'Leave out beers with no date',
    },
  },
} as const;
