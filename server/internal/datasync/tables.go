package datasync

import "laydown/server/internal/api"

// table describes how one record type is stored. Its strings are constants that are safe to
// interpolate into SQL.
type table struct {
	name      string
	keyColumn string
	keyType   string
	// recordSQL evaluates to a row's JSON text with its server-owned fields.
	recordSQL string
	// pageField is the table's array in api.PullPage.
	pageField      string
	maxRowsPerPage int
	// getResultField returns the address of the field that carries a winning record.
	getResultField func(result *api.ChangeResult) any
}

var (
	preferenceTable = &table{
		name:           "preferences",
		keyColumn:      "key",
		keyType:        "text",
		recordSQL:      `document::text`,
		pageField:      "preferences",
		maxRowsPerPage: maxPageSize,
		getResultField: func(result *api.ChangeResult) any { return &result.Preference },
	}
	lakeTable = &table{
		name:      "lakes",
		keyColumn: "id",
		keyType:   "uuid",
		recordSQL: `(document::jsonb || jsonb_build_object(
			'userId', user_id,
			'isActive', deleted_at IS NULL AND EXISTS (
				SELECT FROM preferences
				WHERE preferences.user_id = lakes.user_id AND key = 'activeLakeId' AND value = lakes.id::text
			)))::text`,
		pageField:      "lakes",
		maxRowsPerPage: maxPageSize,
		getResultField: func(result *api.ChangeResult) any { return &result.Lake },
	}
	confidenceBaitTable = &table{
		name:           "confidence_baits",
		keyColumn:      "lure_id",
		keyType:        "text",
		recordSQL:      `(document::jsonb || jsonb_build_object('userId', user_id))::text`,
		pageField:      "confidenceBaits",
		maxRowsPerPage: maxPageSize,
		getResultField: func(result *api.ChangeResult) any { return &result.ConfidenceBait },
	}
	planTable = &table{
		name:      "plans",
		recordSQL: `document::text`,
		pageField: "plans",
		// A plan is about 20 times the size of a catch, and a page must load over a weak signal.
		maxRowsPerPage: 50,
	}
	catchTable = &table{
		name:      "catches",
		keyColumn: "id",
		keyType:   "uuid",
		// The server-owned fields replace the document's opening brace, since merging through jsonb
		// would parse every catch. concat skips the fields that are NULL.
		recordSQL: `concat(
			'{"userId":"', user_id, '",',
			'"weather":' || weather::text || ',',
			'"photoKey":' || to_json(photo_key)::text || ',',
			'"mediaKeys":', to_json(media_keys), ',',
			substr(document::text, 2))`,
		pageField:      "catches",
		maxRowsPerPage: maxPageSize,
		getResultField: func(result *api.ChangeResult) any { return &result.Catch },
	}
)

// pullTables is the order in which tables fill a page. Catches come last, so a new device gets its
// lakes in the first page however long its history is. Cursors depend on this order.
var pullTables = [...]*table{preferenceTable, lakeTable, confidenceBaitTable, planTable, catchTable}
