import re

from django.http import FileResponse, HttpResponse, HttpResponseBase

from parcel_post.applications.models import Upload

RANGE_PATTERN = re.compile(r"bytes=([0-9]{1,12})-([0-9]{0,12})")
MAX_RANGE_BYTES = 4 * 1024 * 1024


def create_file_response(*, upload: Upload, range_header: str) -> HttpResponseBase:
    """Serve `upload`. Browsers need range requests to play and seek a video; Django has none."""
    headers = {
        "Content-Type": upload.content_type,
        "Accept-Ranges": "bytes",
        "Cache-Control": "private, no-store",
    }
    size = upload.file.size
    byte_range = _parse_range(range_header, size)
    if not byte_range:
        return FileResponse(upload.file.open(), headers=headers)
    with upload.file.open() as file:
        file.seek(byte_range.start)
        content = file.read(len(byte_range))
    headers["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{size}"
    return HttpResponse(content, status=206, headers=headers)


def _parse_range(range_header: str, size: int) -> range | None:
    match = RANGE_PATTERN.fullmatch(range_header)
    if match is None:
        return None
    start = int(match[1])
    requested_stop = int(match[2]) + 1 if match[2] else size
    return range(start, min(requested_stop, size, start + MAX_RANGE_BYTES))
