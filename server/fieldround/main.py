"""The production entry point: `uvicorn fieldround.main:app`."""

import gc

from fieldround.app import create_app

app = create_app()

# The modules and routes live as long as the process, so collections need not scan them. With the
# default threshold of 700, collecting takes about a sixth of a large import or sync.
gc.freeze()
gc.set_threshold(20_000)
