"""The demo company. Each feature has a module here, listed in `__main__.SEED_STEPS`."""
