package catalog

import (
	"io/fs"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func loadCatalog(t *testing.T) *Catalog {
	t.Helper()
	catalog, err := Load()
	require.NoError(t, err)
	return catalog
}

func listRetrieves(catalog *Catalog) []Retrieve {
	var retrieves []Retrieve
	for _, lure := range catalog.Lures {
		retrieves = append(retrieves, lure.Retrieves...)
	}
	return retrieves
}

// copyFilesWithEdit returns the embedded files with the first oldText in editedPath replaced.
func copyFilesWithEdit(t *testing.T, editedPath, oldText, newText string) fs.FS {
	t.Helper()
	files := fstest.MapFS{}
	err := fs.WalkDir(embeddedFiles, ".", func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := fs.ReadFile(embeddedFiles, path)
		files[path] = &fstest.MapFile{Data: content}
		return err
	})
	require.NoError(t, err)
	content := string(files[editedPath].Data)
	require.Contains(t, content, oldText)
	files[editedPath].Data = []byte(strings.Replace(content, oldText, newText, 1))
	return files
}

func TestCatalogHasEveryLure(t *testing.T) {
	assert.GreaterOrEqual(t, len(loadCatalog(t).Lures), 37)
}

func TestCatalogHasAtLeast150Retrieves(t *testing.T) {
	assert.GreaterOrEqual(t, len(listRetrieves(loadCatalog(t))), 150)
}

func TestRetrievesShareNoSentence(t *testing.T) {
	owners := map[string]string{}
	for _, retrieve := range listRetrieves(loadCatalog(t)) {
		for sentence := range strings.SplitSeq(retrieve.Description, ". ") {
			assert.Empty(t, owners[sentence], "%s repeats %q", retrieve.ID, sentence)
			owners[sentence] = retrieve.ID
		}
	}
}

func TestLoadRejectsInvalidData(t *testing.T) {
	const popperPath = "data/lures/popper.yaml"
	testCases := []struct{ name, path, oldText, newText, expectedError string }{
		{"unknown field", popperPath, "summary:", "overview:", `unknown field "overview"`},
		{"unknown category", popperPath, "category: topwater", "category: fly", `category has the unknown value "fly"`},
		{"unknown color", popperPath, "low: Bone", "low: Mauve", `got "Mauve"`},
		{"unknown cue", popperPath, "cues: [calm]", "cues: [fog]", `got "fog"`},
		{"missing season rating", popperPath, "winter: 0, ", "", "ratings.seasons.winter is missing"},
		{"rating out of range", popperPath, "winter: 0", "winter: 11", "between 0 and 10, got 11"},
		{"unordered temperatures", popperPath, "idealMin: 18", "idealMin: 50", "waterTempC must be in ascending order"},
		{"alias of another lure", popperPath, "- chugger", "- Senko", "belongs to both popper and stick_worm"},
		{"repeated retrieve ID", popperPath, "popper_spit_and_skip", "popper_bluegill_chug", "is not unique"},
		{"no unconditional retrieve", popperPath, "    pace: medium\n", "    pace: medium\n    cues: [sun]\n", "must include one without"},
		{"too few spots", "data/spots.yaml", "structure: bridges", "structure: rock", "bridges must have at least 3 spots"},
		{"incomplete season table", "data/seasons.yaml", "[winter, winter]", "[winter]", "must have 24 half-months, got 23"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := loadFiles(copyFilesWithEdit(t, testCase.path, testCase.oldText, testCase.newText))

			assert.ErrorContains(t, err, testCase.expectedError)
		})
	}
}
