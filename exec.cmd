@rem package.json's scripts start with `exec`, so that signals reach Node. This stands in for it on Windows.
@%*
