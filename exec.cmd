@rem The npm scripts that run a server begin with "exec", so that a signal reaches the server and not
@rem a shell in between. Windows has no such command and finds this file, which just runs the rest.
@%*
