// Package scratchdb creates and drops the databases of tests, benchmarks and the dev entry.
package scratchdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
)

// GetDevURL returns DATABASE_URL, or the database awning_dev on the local server.
func GetDevURL() string { return cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///awning_dev") }

// GenerateURL returns the address of a new database name on the server of GetDevURL.
func GenerateURL(prefix string) (string, error) {
	return replaceDatabaseName(GetDevURL(), prefix+"_"+strings.ToLower(rand.Text()))
}

// Create creates the database of databaseURL, unless it exists, as a copy of templateURL or empty.
func Create(databaseURL, templateURL string) error {
	return withMaintenanceConnection(databaseURL, func(ctx context.Context, connection *pgx.Conn, name string) error {
		var exists bool
		if err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT 1 FROM pg_database WHERE datname = $1)", name).Scan(&exists); err != nil || exists {
			return err
		}
		templateName := "template1"
		if templateURL != "" {
			templateConfig, err := pgx.ParseConfig(templateURL)
			if err != nil {
				return err
			}
			templateName = templateConfig.Database
		}
		_, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE "+pgx.Identifier{templateName}.Sanitize())
		return err
	})
}

// Drop drops the database of databaseURL and ends its connections.
func Drop(databaseURL string) error {
	return withMaintenanceConnection(databaseURL, func(ctx context.Context, connection *pgx.Conn, name string) error {
		_, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
		return err
	})
}

func withMaintenanceConnection(databaseURL string, run func(ctx context.Context, connection *pgx.Conn, name string) error) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	name, ctx := config.Database, context.Background()
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("cannot reach PostgreSQL. Start it, or set DATABASE_URL to a server where you can create databases, "+
			"such as postgres://user:password@localhost:5432/awning_dev: %w", err)
	}
	return errors.Join(run(ctx, connection, name), connection.Close(ctx))
}

func replaceDatabaseName(databaseURL, name string) (string, error) {
	address, err := url.Parse(databaseURL)
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	address.Path = "/" + name
	return address.String(), nil
}
