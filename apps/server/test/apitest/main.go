// Package apitest drives a real server on a real PostgreSQL through HTTP and WebSocket.
package apitest

import (
	"context"
	"errors"
	"log"
	"os"
	"testing"

	"go.uber.org/goleak"

	"awning/internal/database"
	"awning/internal/server"
	"awning/test/scratchdb"
)

// testPoolSize leaves room for several test packages within PostgreSQL's default of 100 connections.
const testPoolSize = 8

var templateURL string

// Main is the TestMain of a package that calls NewServer. It migrates one template database, which each
// test copies, and fails on leaked goroutines.
func Main(m *testing.M) {
	if err := createTemplate(); err != nil {
		log.Fatal(err)
	}
	goleak.VerifyTestMain(m, goleak.Cleanup(func(exitCode int) {
		if err := scratchdb.Drop(templateURL); err != nil {
			log.Fatal(err)
		}
		os.Exit(exitCode)
	}))
}

func createTemplate() (err error) {
	if templateURL, err = scratchdb.GenerateURL("awning_template"); err != nil {
		return err
	}
	if err := scratchdb.Create(templateURL, ""); err != nil {
		return err
	}
	db, err := database.Open(templateURL, testPoolSize)
	if err != nil {
		return err
	}
	return errors.Join(server.Migrate(context.Background(), db), database.Close(db))
}
