package disks3

import (
	"crypto/md5"
	"errors"
	"io"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
)

// targetFileName names the file that holds "bucket/key" in an upload's directory. The other files
// there are the parts, named by number.
const targetFileName = "target"

// diskBackend adds on-disk multipart uploads to s3afero. Without it gofakes3 holds the parts in
// memory and loses them on restart.
type diskBackend struct {
	gofakes3.Backend
	uploadsDirectory string
}

var _ gofakes3.MultipartBackend = (*diskBackend)(nil)

func newDiskBackend(directory string) (*diskBackend, error) {
	uploadsDirectory := filepath.Join(directory, "uploads")
	if err := os.MkdirAll(uploadsDirectory, 0o700); err != nil {
		return nil, err
	}
	fileSystem, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, err
	}
	objects, err := s3afero.MultiBucket(fileSystem)
	if err != nil {
		return nil, err
	}
	return &diskBackend{Backend: objects, uploadsDirectory: uploadsDirectory}, nil
}

// PutObject buffers input on disk, because s3afero holds a global lock while it reads, so one slow
// upload would block every other request.
func (b *diskBackend) PutObject(bucket, key string, metadata map[string]string, input io.Reader, sizeBytes int64, conditions *gofakes3.PutConditions) (gofakes3.PutObjectResult, error) {
	path, err := b.writeTemporaryFile(input, sizeBytes)
	if err != nil {
		return gofakes3.PutObjectResult{}, err
	}
	defer os.Remove(path)
	return b.putFiles(bucket, key, metadata, []string{path}, conditions)
}

func (b *diskBackend) CreateMultipartUpload(bucket, key string, _ map[string]string) (gofakes3.UploadID, error) {
	id := gofakes3.UploadID(uuid.NewString())
	if err := os.Mkdir(b.getUploadPath(id, ""), 0o700); err != nil {
		return "", err
	}
	return id, os.WriteFile(b.getUploadPath(id, targetFileName), []byte(bucket+"/"+key), 0o600)
}

func (b *diskBackend) UploadPart(_, _ string, id gofakes3.UploadID, partNumber int, sizeBytes int64, input io.Reader) (string, error) {
	hash := md5.New()
	path, err := b.writeTemporaryFile(io.TeeReader(input, hash), sizeBytes)
	if err != nil {
		return "", err
	}
	defer os.Remove(path)
	err = os.Rename(path, b.getUploadPath(id, strconv.Itoa(partNumber)))
	return gofakes3.FormatETag(hash.Sum(nil)), mapMissingUpload(err)
}

func (b *diskBackend) CompleteMultipartUpload(bucket, key string, id gofakes3.UploadID, request *gofakes3.CompleteMultipartUploadRequest) (gofakes3.VersionID, string, error) {
	paths := make([]string, len(request.Parts))
	for index, part := range request.Parts {
		paths[index] = b.getUploadPath(id, strconv.Itoa(part.PartNumber))
	}
	metadata := map[string]string{"Last-Modified": time.Now().UTC().Format(http.TimeFormat)}
	if _, err := b.putFiles(bucket, key, metadata, paths, nil); err != nil {
		return "", "", mapMissingUpload(err)
	}
	return "", strconv.Quote(string(id)), b.AbortMultipartUpload(bucket, key, id)
}

func (b *diskBackend) AbortMultipartUpload(_, _ string, id gofakes3.UploadID) error {
	if uuid.Validate(string(id)) != nil {
		return gofakes3.ErrNoSuchUpload
	}
	return os.RemoveAll(b.getUploadPath(id, ""))
}

// ListMultipartUploads returns every match in one page.
func (b *diskBackend) ListMultipartUploads(bucket string, _ *gofakes3.UploadListMarker, prefix gofakes3.Prefix, _ int64) (*gofakes3.ListMultipartUploadsResult, error) {
	entries, err := os.ReadDir(b.uploadsDirectory)
	if err != nil {
		return nil, err
	}
	result := &gofakes3.ListMultipartUploadsResult{Bucket: bucket}
	for _, entry := range entries {
		id := gofakes3.UploadID(entry.Name())
		target, err := os.ReadFile(b.getUploadPath(id, targetFileName))
		if err != nil {
			continue // The entry is a temporary file, or an upload that is being opened or closed.
		}
		if key, ok := strings.CutPrefix(string(target), bucket+"/"); ok && strings.HasPrefix(key, prefix.Prefix) {
			result.Uploads = append(result.Uploads, gofakes3.ListMultipartUploadItem{Key: key, UploadID: id})
		}
	}
	return result, nil
}

// ListParts is unused, since the server records parts in PostgreSQL.
func (b *diskBackend) ListParts(string, string, gofakes3.UploadID, int, int64) (*gofakes3.ListMultipartUploadPartsResult, error) {
	return nil, gofakes3.ErrNotImplemented
}

func (b *diskBackend) getUploadPath(id gofakes3.UploadID, fileName string) string {
	return filepath.Join(b.uploadsDirectory, filepath.Base(string(id)), fileName)
}

func (b *diskBackend) writeTemporaryFile(input io.Reader, sizeBytes int64) (string, error) {
	file, err := os.CreateTemp(b.uploadsDirectory, "temporary-")
	if err != nil {
		return "", err
	}
	writtenBytes, err := io.Copy(file, input)
	if err = errors.Join(err, file.Close()); err == nil && writtenBytes != sizeBytes {
		err = gofakes3.ErrIncompleteBody
	}
	if err != nil {
		return "", errors.Join(err, os.Remove(file.Name()))
	}
	return file.Name(), nil
}

// putFiles stores the concatenation of the files at paths as one object.
func (b *diskBackend) putFiles(bucket, key string, metadata map[string]string, paths []string, conditions *gofakes3.PutConditions) (gofakes3.PutObjectResult, error) {
	var readers []io.Reader
	var sizeBytes int64
	for _, path := range paths {
		file, err := os.Open(path)
		if err != nil {
			return gofakes3.PutObjectResult{}, err
		}
		defer file.Close()
		info, err := file.Stat()
		if err != nil {
			return gofakes3.PutObjectResult{}, err
		}
		readers = append(readers, file)
		sizeBytes += info.Size()
	}
	return b.Backend.PutObject(bucket, key, metadata, io.MultiReader(readers...), sizeBytes, conditions)
}

func mapMissingUpload(err error) error {
	if errors.Is(err, fs.ErrNotExist) {
		return gofakes3.ErrNoSuchUpload
	}
	return err
}
