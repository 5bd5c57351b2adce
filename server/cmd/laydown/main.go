// Command laydown is the production server and its administration commands. It reads its
// configuration from the environment.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"
)

const usage = `Usage: laydown COMMAND

Commands:
  serve                     Apply pending migrations, then serve the API and work jobs
  migrate                   Apply pending migrations
  grant-pro EMAIL EXPIRY    Set an account's Pro expiry: YYYY-MM-DD (00:00 UTC) or RFC 3339
  rotate-sync-epoch         Make every device sync all its records, after restoring a backup
`

var errUsage = errors.New("invalid arguments")

func main() {
	err := runCommand(os.Args[1:])
	if errors.Is(err, errUsage) {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, "laydown:", err)
		os.Exit(1)
	}
}

func runCommand(args []string) error {
	if len(args) == 0 {
		return errUsage
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	switch command, operands := args[0], args[1:]; {
	case command == "serve" && len(operands) == 0:
		return runServer(ctx)
	case command == "migrate" && len(operands) == 0:
		return migrateDatabase(ctx)
	case command == "grant-pro" && len(operands) == 2:
		return grantPro(ctx, operands[0], operands[1])
	case command == "rotate-sync-epoch" && len(operands) == 0:
		return rotateSyncEpoch(ctx)
	case command == "help" || command == "-h" || command == "--help":
		fmt.Print(usage)
		return nil
	default:
		return errUsage
	}
}
