MAX_FILE_BYTES = 10 * 1024 * 1024
# The uncompressed size of a workbook. 50,000 rows of 20 columns take about 50 MB.
MAX_WORKBOOK_BYTES = 80 * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 100
# The header is one of the first non-empty rows.
HEADER_SEARCH_ROW_COUNT = 20
MAX_NEW_REFERENCE_COUNT = 500
# The length to which a response shortens the text of a cell.
MAX_EXCERPT_LENGTH = 80
